import { createContext, type ReactElement, type ReactNode, use, useLayoutEffect, useState } from 'react';
import { createStore, type StoreApi, useStore } from 'zustand';

interface LiveValue<Value> {
  Provider: (props: { value: Value; children: ReactNode }) => ReactElement;
  useValue: () => Value;
}

/** A context for a figure that follows typing. React would search every row of a long form for a plain one's readers. */
export function createLiveValue<Value>(): LiveValue<Value> {
  const StoreContext = createContext<StoreApi<Value> | null>(null);
  return {
    Provider: function LiveValueProvider({ value, children }) {
      const [store] = useState(() => createStore<Value>(() => value));
      useLayoutEffect(() => store.setState(value, true), [store, value]);
      return <StoreContext value={store}>{children}</StoreContext>;
    },
    useValue: function useLiveValue() {
      const store = use(StoreContext);
      if (!store) throw new Error('This belongs inside its editor.');
      return useStore(store);
    },
  };
}
