import {
  createContext,
  Fragment,
  useContext,
  useEffect,
  useId,
  useImperativeHandle,
  useState,
  type Dispatch,
  type ReactNode,
  type Ref,
  type SetStateAction,
} from 'react';

export { ScrollView as BottomSheetScrollView } from 'react-native';

type ContentById = Record<string, ReactNode>;

const HostContext = createContext<Dispatch<SetStateAction<ContentById>> | null>(null);

/** Renders each modal beside the screens, as the library does. Its own mock renders them inside. */
export function BottomSheetModalProvider({ children }: { children: ReactNode }) {
  const [contentById, setContentById] = useState<ContentById>({});

  return (
    <HostContext value={setContentById}>
      {children}
      {Object.entries(contentById).map(([id, content]) => (
        <Fragment key={id}>{content}</Fragment>
      ))}
    </HostContext>
  );
}

export function BottomSheetModal({ ref, children }: { ref: Ref<object>; children: ReactNode }) {
  const id = useId();
  const setContentById = useContext(HostContext)!;

  useImperativeHandle(ref, () => ({ present: jest.fn() }), []);
  useEffect(() => {
    setContentById(contentById => ({ ...contentById, [id]: children }));
    return () => setContentById(contentById => ({ ...contentById, [id]: null }));
  }, [children, id, setContentById]);

  return null;
}
