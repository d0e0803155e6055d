export const account = {
  language: {
    label: 'Language',
    headingStart: 'Choose your ',
    headingEnd: 'language',
    lead: 'Goods made in Vietnam, delivered in Japan. You can change the language later in Settings.',
  },
  signIn: {
    title: 'Sign in or join',
    lead: 'We’ll email you a code. No password needed.',
    expiredTitle: 'Sign in again',
    expiredLead: 'Your session has ended. Sign in to carry on where you left off.',
    email: 'Email address',
    sendCode: 'Send code',
    codeTitle: 'Enter the code',
  },
  inbox: {
    title: 'Notifications',
  },
  errors: {},
};
