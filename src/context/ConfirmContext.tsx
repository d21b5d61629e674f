import {
  createContext,
  useCallback,
  useContext,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { ConfirmDialog, type ConfirmOptions } from '../components/ConfirmDialog';

type Confirm = (options: ConfirmOptions) => Promise<boolean>;

interface ConfirmRequest {
  options: ConfirmOptions;
  resolve: (isConfirmed: boolean) => void;
}

const ConfirmContext = createContext<Confirm | null>(null);
const IsConfirmOpenContext = createContext(false);

export function ConfirmProvider({ children }: PropsWithChildren): ReactElement {
  const [request, setRequest] = useState<ConfirmRequest | null>(null);

  const confirm = useCallback<Confirm>(
    (options) =>
      new Promise((resolve) => {
        setRequest((previousRequest) => {
          // A new request cancels the open one, so that its caller does not wait forever.
          previousRequest?.resolve(false);
          return { options, resolve };
        });
      }),
    [],
  );

  function resolveRequest(isConfirmed: boolean): void {
    request?.resolve(isConfirmed);
    setRequest(null);
  }

  return (
    <ConfirmContext value={confirm}>
      <IsConfirmOpenContext value={request !== null}>{children}</IsConfirmOpenContext>
      {request && <ConfirmDialog {...request.options} onResult={resolveRequest} />}
    </ConfirmContext>
  );
}

/** Returns a function that opens a dialog and resolves to whether the user confirmed. */
export function useConfirm(): Confirm {
  const confirm = useContext(ConfirmContext);
  if (!confirm) throw new Error('useConfirm requires a ConfirmProvider ancestor');
  return confirm;
}

/** For a dialog that opens by itself and must wait for the answer. */
export function useIsConfirmOpen(): boolean {
  return useContext(IsConfirmOpenContext);
}
