export { expect } from '@playwright/test';
export { button, exactButton } from './buttons';
export { test } from './fixtures';
export { minutesAgo } from './time';
export { north, stay, walk } from './tracks';
export { signIn } from './sign-in';
