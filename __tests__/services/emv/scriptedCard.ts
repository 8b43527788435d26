const removeWhitespace = (hex: string) => hex.replace(/\s/g, '');

/** Answers each command of `exchanges` in order, and rejects any other command. */
export function createScriptedCard(exchanges: [command: string, response: string][]) {
  const remainingExchanges = [...exchanges];
  return async (command: Uint8Array) => {
    const [expectedCommand, response] = remainingExchanges.shift() ?? ['no command', ''];
    expect(Buffer.from(command).toString('hex').toUpperCase()).toBe(
      removeWhitespace(expectedCommand),
    );
    return Uint8Array.from(Buffer.from(removeWhitespace(response), 'hex'));
  };
}
