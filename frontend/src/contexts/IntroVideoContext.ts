import { createContext } from 'react';
import { useStore } from 'zustand';
import type { DraftState } from '../data/introVideo/draftStore';
import type { IntroVideoWorkflow } from '../data/introVideo/workflow';
import { useRequiredContext } from './useRequiredContext';

export const IntroVideoContext = createContext<IntroVideoWorkflow | null>(null);

export function useIntroVideoWorkflow(): IntroVideoWorkflow {
  return useRequiredContext(IntroVideoContext, 'IntroVideoContext');
}

export function useVideoDraftState<Selection>(selectState: (state: DraftState) => Selection): Selection {
  return useStore(useIntroVideoWorkflow().store, selectState);
}

export function useIsPickerOpen(): boolean {
  return useVideoDraftState((state) => state.activeSource !== null);
}
