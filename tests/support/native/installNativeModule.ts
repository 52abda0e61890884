// Each file of this directory fakes the Swift or Kotlin side of one library, so that the library's JavaScript runs for
// real. A test imports the fakes before any module that imports their libraries.
type Loader = (name: string) => object | null;

const installedModules = new Map<string, object>();
const installedViews = new Map<string, object>();

function overrideLoader(loaderName: string, fakes: Map<string, object>): void {
  const core = jest.requireMock<Record<string, Loader>>('expo-modules-core');
  const loadDefaultMock = core[loaderName] as Loader;
  core[loaderName] = (name) => fakes.get(name) ?? loadDefaultMock(name);
}

overrideLoader('requireNativeModule', installedModules);
overrideLoader('requireOptionalNativeModule', installedModules);
overrideLoader('requireNativeViewManager', installedViews);

export function installNativeView(name: string, component: object): void {
  installedViews.set(name, component);
}

export function installNativeModule<Members extends object>(name: string, members: Members) {
  const nativeModule = Object.assign(
    new globalThis.expo.NativeModule<Record<string, (event: unknown) => void>>(),
    members,
  );
  installedModules.set(name, nativeModule);
  return nativeModule;
}

export function createCodedError(code: string): Error {
  return Object.assign(new Error(code), { code });
}
