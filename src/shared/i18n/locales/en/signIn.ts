export const signIn = {
  title: 'Sign in',
  heading: 'Good to see you again',
  description: 'Use the e-mail of your Tilim account.',
  email: 'E-mail',
  password: 'Password',
  showPassword: 'Show password',
  hidePassword: 'Hide password',
  invalidEmail: 'Enter an e-mail such as name@example.com.',
  missingPassword: 'Enter your password.',
  forgotPassword: 'Forgot password',
  submit: 'Sign in',
} as const;
