export { expect } from '@playwright/test';
export { test } from './fixtures';
export { minutesAgo, zoneAtHour } from './time';
export { north, stay, walk } from './tracks';
export { signIn } from './sign-in';
