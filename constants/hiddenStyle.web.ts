// Also takes the content out of the tab order and out of Find in page.
export const HIDDEN_STYLE = { display: "none" };
