import { render } from '@testing-library/react-native';
import type { ReactElement, ReactNode } from 'react';
import { DesignSystemProvider } from '../../src/design-system';

function LightProvider({ children }: { children: ReactNode }) {
  return <DesignSystemProvider colorScheme="light">{children}</DesignSystemProvider>;
}

export function renderThemed(element: ReactElement) {
  return render(element, { wrapper: LightProvider });
}
