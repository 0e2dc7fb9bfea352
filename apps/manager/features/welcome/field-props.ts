import { LIMITS } from '@field-team-tracker/core/contract';
import { t } from '@/i18n';

// Props for FormTextField, so that every form offers the same keyboard and autofill.

export const emailField = () =>
  ({
    label: t('welcome.email'),
    required: true,
    inputMode: 'email',
    autoComplete: 'email',
    textContentType: 'username',
    autoCapitalize: 'none',
    autoCorrect: false,
  }) as const;

export const ownNameField = () =>
  ({ label: t('welcome.yourName'), required: true, autoComplete: 'name', autoCapitalize: 'words' }) as const;

export const newPasswordField = () =>
  ({
    label: t('welcome.password'),
    hint: t('welcome.passwordHint', { length: LIMITS.passwordMinLength }),
    required: true,
    password: true,
    autoComplete: 'new-password',
  }) as const;

/** The keyboard's Next key moves on, and stays open while it does. */
export const thenFocus = (focusNext: () => void) =>
  ({
    enterKeyHint: 'next',
    submitBehavior: 'submit',
    blurOnSubmit: false,
    onSubmitEditing: focusNext,
  }) as const;

export const thenSubmit = (submit: () => void) => ({ enterKeyHint: 'go', onSubmitEditing: submit }) as const;
