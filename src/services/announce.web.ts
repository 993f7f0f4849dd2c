// react-native-web does not implement announceForAccessibility. Screen readers report only changes to
// a live region that is already in the document, so the region is created when this module loads.
const liveRegion = document.createElement('div');
liveRegion.setAttribute('aria-live', 'polite');
liveRegion.style.cssText = 'position:absolute;top:0;width:0;height:1px;overflow:hidden';
document.body.append(liveRegion);

export function announceMessage(message: string): void {
  liveRegion.textContent = message;
}
