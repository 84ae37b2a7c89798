// A closing tab cannot finish a save, so the browser asks first.
export function guardUnsavedInk(isAnyUnsaved: () => boolean): void {
  window.addEventListener("beforeunload", (event) => {
    if (isAnyUnsaved()) event.preventDefault();
  });
}
