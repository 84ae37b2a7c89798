// `display: "none"` would take the native views down.
export const HIDDEN_STYLE = { opacity: 0 };
