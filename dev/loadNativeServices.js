/**
 * Loads the module on demand, because importing expo-notifications logs a warning in a browser.
 * `import()` would be asynchronous, and the root component must be registered synchronously.
 *
 * @returns {typeof import('@/services/native/nativeServices')}
 */
export function loadNativeServices() {
  return require('@/services/native/nativeServices');
}
