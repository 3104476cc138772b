import { enterForeground, setAppState, signIn, signInAsNewMember } from '../support';
import { requestApproval, signInAsSponsoredMember } from '../support/account';
import { turnOnAppLock } from '../support/privacy';
import { checkScreen, type Step } from './scenario';

export const ACCOUNT_SCENARIOS: Record<string, Step[]> = {
  'sign-in and onboarding': [
    checkScreen(null, async (page) => {
      await page.goto('/');
      await page.getByLabel('E-mail address').waitFor();
    }),
    (page, { email }) => page.getByLabel('E-mail address').fill(email),
    'Send me a sign-in link',
    checkScreen(null, (page) => page.getByLabel('Code from the e-mail').waitFor()),
    (page) => page.goto('about:blank'),
    (page, { email }) => signIn(page, email),
    checkScreen(null, (page) => page.getByLabel('Name').fill('Member')),
    checkScreen(null, 'Continue'),
    checkScreen(null, 'Continue'),
  ],
  settings: [
    (page) => signInAsNewMember(page),
    checkScreen('You', 'You'),
    checkScreen('Profile', /^Edit profile/),
    'Close',
    checkScreen('Modules', /^What you track/),
    'Back',
    checkScreen('Settings', /^Settings/),
    'Back',
    checkScreen('About', /^About Dayleaf/),
    'Back',
    checkScreen('Reminders', /^Reminders/),
    checkScreen('QuietHours', /^Quiet hours/),
    'Close',
    'Back',
    checkScreen('SignOut', 'Sign out'),
  ],
  account: [
    (page) => signInAsNewMember(page),
    'You',
    checkScreen('Employer', /^Employer/),
    checkScreen('EmployerCode', 'Add an employer code'),
    'Close',
    'Back',
    checkScreen('ChangeEmail', /^E-mail address/),
    'Back',
    checkScreen('AccountProtection', /^Sign-in protection/),
    checkScreen('RecoveryCode', 'Turn on protection'),
  ],
  'approving a phone': [
    async (page, { openPhone }) => {
      const email = await signInAsSponsoredMember(page);
      await requestApproval(await openPhone(), email);
      await enterForeground(page);
    },
    checkScreen('ApproveDevice', 'Allow'),
  ],
  privacy: [
    (page) => signInAsNewMember(page),
    'You',
    checkScreen('Privacy', /^Privacy/),
    checkScreen('PrivacyParty', /^Your employer/),
    'Back',
    checkScreen('Devices', /^Devices/),
    'Back',
    checkScreen('AccessHistory', /^Access history/),
    'Back',
    checkScreen('Export', /^Export data/),
    'Back',
    checkScreen('EraseRecords', /^Erase records/),
    'Back',
    checkScreen('DeleteAccount', /^Delete account/),
    'Back',
    turnOnAppLock,
    checkScreen(null, (page) => setAppState(page, 'background')),
  ],
};
