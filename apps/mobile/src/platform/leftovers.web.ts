/** A browser keeps no copies of what was picked or printed. */
export const deleteLeftovers: () => void = () => undefined;
