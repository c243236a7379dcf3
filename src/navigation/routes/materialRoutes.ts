export type MaterialRoutes = { MaterialForm: { sessionId: string } };
