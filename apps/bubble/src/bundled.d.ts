/** The hashed name of the chat's file, filled in by the bundler. */
declare const CHAT_FILE: string;

declare module '*.css' {
  const text: string;
  export default text;
}
