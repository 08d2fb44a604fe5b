interface TestLogin {
  userId: string;
  email: string;
  displayName: string;
  isEditor: boolean;
  description: string;
}

export const TEST_PASSWORD = 'cabot-demo';

function defineLogin(userId: string, displayName: string, description: string): TestLogin {
  return { userId, email: `${userId}@example.org`, displayName, isEditor: false, description };
}

export const TEST_LOGINS = {
  camille: defineLogin('camille', 'Camille', 'main owner'),
  leo: defineLogin('leo', 'Léo', 'second owner'),
  alex: defineLogin('alex', 'Alex', 'new user with no data'),
  editor: { ...defineLogin('editor', 'Sacha', 'content editor'), isEditor: true },
};
