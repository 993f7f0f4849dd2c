const activeReasons = new Set<string>();

function requestConfirmation(event: BeforeUnloadEvent): void {
  event.preventDefault();
}

/** While any reason is active, the browser asks before it closes or reloads the page. */
export function setUnloadGuard(reason: string, isActive: boolean): void {
  if (isActive) activeReasons.add(reason);
  else activeReasons.delete(reason);
  if (activeReasons.size > 0) window.addEventListener('beforeunload', requestConfirmation);
  else window.removeEventListener('beforeunload', requestConfirmation);
}
