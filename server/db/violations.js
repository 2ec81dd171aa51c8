// Runs a write, and turns the named constraints' refusals into our own errors.
export async function explainViolations(write, errorsByConstraint) {
  try {
    return await write;
  } catch (error) {
    throw errorsByConstraint[error.cause?.constraint]?.() ?? error;
  }
}
