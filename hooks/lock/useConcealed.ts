import { createContext, useContext } from "react";

// True for whatever lies behind the lock.
export const ConcealedContext = createContext(false);

export function useConcealed(): boolean {
  return useContext(ConcealedContext);
}
