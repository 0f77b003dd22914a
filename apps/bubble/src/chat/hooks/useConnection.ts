import { createContext } from 'preact';
import { useContext } from 'preact/hooks';
import type { Connection } from '../io/connect';

export const ConnectionContext = createContext<Connection | null>(null);

export function useConnection(): Connection {
  const connection = useContext(ConnectionContext);
  if (!connection) throw new Error('The chat is not connected');
  return connection;
}
