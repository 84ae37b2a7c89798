// Holds up the next call of this name until the returned function is called.
export function holdNext(link, name, moment = "before") {
  let release;
  const held = new Promise((resolve) => (release = resolve));
  link[moment] = (called) => {
    if (called !== name) return;
    link[moment] = null;
    return held;
  };
  return release;
}

export function failWith(link, name, error, moment = "before") {
  link[moment] = (called) => {
    if (called === name) throw error;
  };
}
