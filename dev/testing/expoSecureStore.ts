/** expo-secure-store in memory, with its documented rule for keys. */
const items = new Map();

export async function setItemAsync(key, value) {
  if (!/^[\w.-]+$/.test(key)) throw new Error(`Invalid SecureStore key "${key}"`);
  items.set(key, value);
}

export async function getItemAsync(key) {
  return items.get(key) ?? null;
}

export async function deleteItemAsync(key) {
  items.delete(key);
}
