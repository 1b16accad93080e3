export const welcomeStrings = {
  title: 'Welcome to Twelves',
  message: 'Every shift at every job in one calendar, and your paycheck before payday.',
  privacy: 'No account. It all stays on this phone.',
  formTitle: 'Add your first workplace',
  workplaceFirst: 'First, where do you work?',
  termsLater: 'You can add night pay, overtime rules and pay periods later, in Settings.',
  getStarted: 'Get started',
  saveAndContinue: 'Save and continue',
  skip: 'Skip',
};
