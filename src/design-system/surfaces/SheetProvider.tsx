import {
  createContext,
  useContext,
  useEffect,
  useReducer,
  type ReactElement,
  type ReactNode,
} from 'react';
import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { Column } from '../components/Flex';

const OpenSheetCountContext = createContext<((change: number) => void) | null>(null);

/** Hides the screens from screen readers for as long as the calling sheet is mounted. */
export function useHideScreensBehindSheet(): void {
  const changeOpenSheetCount = useContext(OpenSheetCountContext);

  useEffect(() => {
    changeOpenSheetCount?.(1);
    return () => changeOpenSheetCount?.(-1);
  }, [changeOpenSheetCount]);
}

/** A sheet shares its window with the screens, so TalkBack and VoiceOver would reach both. */
export function SheetProvider({ children }: { children: ReactNode }): ReactElement {
  const [openSheetCount, changeOpenSheetCount] = useReducer(
    (count: number, change: number) => count + change,
    0,
  );
  const isCovered = openSheetCount > 0;

  return (
    <OpenSheetCountContext value={changeOpenSheetCount}>
      <BottomSheetModalProvider>
        <Column
          flex
          // A view that is flattened only at times would remount its native children.
          collapsable={false}
          accessibilityElementsHidden={isCovered}
          importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
        >
          {children}
        </Column>
      </BottomSheetModalProvider>
    </OpenSheetCountContext>
  );
}
