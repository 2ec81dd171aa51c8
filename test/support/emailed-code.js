// Asks for a sign-in code, and reads it from the mail that arrives.
export async function emailedCode({stranger, mailbox}, email) {
  await stranger.post('/auth/code', {email});
  return /\d{6}/.exec(mailbox.list(email.trim())[0].text)[0];
}
