import { type RefObject, useContext, useEffect, useRef } from 'react';
import { AccessibilityInfo, type View } from 'react-native';

import { FormLayoutContext } from './formLayout';

/** While `error` is set, a failed submit can scroll to the view of the returned ref. The error is also announced. */
export function useErrorViewRef(error: string | undefined): RefObject<View | null> {
  const layout = useContext(FormLayoutContext);
  const viewRef = useRef<View>(null);

  useEffect(() => {
    if (!error || !viewRef.current) return undefined;
    AccessibilityInfo.announceForAccessibility(error);
    return layout?.registerErrorView(viewRef.current);
  }, [error, layout]);

  return viewRef;
}
