// What only a phone could do is written to the console, where tests read it too.
export const announce = (what, detail) =>
  console.info(`[device] ${what}`, JSON.stringify(detail ?? null));
