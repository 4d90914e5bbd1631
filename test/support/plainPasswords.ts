/** Replaces `@node-rs/argon2` in tests that sign in hundreds of times. */
export const hash = async (password) => password;

export const verify = async (passwordHash, password) => passwordHash === password;
