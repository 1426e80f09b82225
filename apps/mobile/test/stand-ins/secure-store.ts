export const keychain = new Map();

function checked(key) {
  if (!/^[\w.-]+$/.test(key)) throw new Error(`The keychain refuses the key ${key}`);
  return key;
}

export const getItemAsync = async (key) => keychain.get(checked(key)) ?? null;
export const setItemAsync = async (key, value) => void keychain.set(checked(key), value);
export const deleteItemAsync = async (key) => void keychain.delete(checked(key));
