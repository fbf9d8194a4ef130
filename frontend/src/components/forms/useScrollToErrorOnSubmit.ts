import { use, useEffect, useEffectEvent } from 'react';
import { SheetErrorsContext } from '../../contexts/SheetErrorsContext';

/** A failed submit focuses the first invalid input, but that can leave its error below the sheet's visible area. */
export function useScrollToErrorOnSubmit(submitCount: number): void {
  const sheetErrors = use(SheetErrorsContext);
  const scrollToFirstError = useEffectEvent(() => sheetErrors?.scrollToFirstError());
  useEffect(() => {
    if (submitCount > 0) void scrollToFirstError();
  }, [submitCount]);
}
