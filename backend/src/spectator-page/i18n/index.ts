import type {Language} from '@wristpoint/domain';
import {createContext} from 'preact';
import {useContext} from 'preact/hooks';
import {en} from './en';
import {es} from './es';

export type Messages = typeof en;

export const MESSAGES: Record<Language, Messages> = {en, es};

export const MessagesContext = createContext<Messages>(en);

export function useMessages(): Messages {
  return useContext(MessagesContext);
}
