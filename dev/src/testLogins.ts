/** The password of every account that the seed and the fixtures create. */
export const TEST_PASSWORD = 'rolelight-dev';

export const TEST_LOGINS = {
  active: { email: 'maya@example.com', description: 'applications, slots, an interview to join, feedback' },
  blank: { email: 'new@example.com', description: 'no profile yet' },
};
