/** Phones give an app no chance to ask before it closes. */
export function setUnloadGuard(_reason: string, _isActive: boolean): void {}
