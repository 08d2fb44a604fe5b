export const editor = {
  title: 'Editor mode',
  locked: {
    title: 'Staff only',
    message: 'Only editor accounts can change the content of Cabot.',
    signIn: 'Sign in',
  },
};
