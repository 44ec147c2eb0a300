export type AskRoutes = {
  Conversation: undefined;
  History: undefined;
};
