import { useEffect, useState } from "react";

const SHOWN_MS = 3000;

// A flag that lowers itself a moment after it was last raised.
export function useBriefFlag(): [boolean, () => void] {
  const [raiseCount, setRaiseCount] = useState(0);
  useEffect(() => {
    if (raiseCount === 0) return;
    const timer = setTimeout(setRaiseCount, SHOWN_MS, 0);
    return () => clearTimeout(timer);
  }, [raiseCount]);
  return [raiseCount > 0, () => setRaiseCount((count) => count + 1)];
}
