// A failure that the developer can mend, told in one line without a stack.
export class Advice extends Error {}

export const runCommand = command =>
  command().catch(error => {
    console.error(error instanceof Advice ? error.message : error);
    process.exit(1);
  });
