import type { ProgramKind } from '../../../domain/schedule/session';

export type CenterRoutes = {
  Development: undefined;
  Program: { programId: ProgramKind };
  AboutUs: undefined;
  ContentMenu: undefined;
  /** Without `ageLevelId` it edits the philosophy. */
  ContentForm: { ageLevelId: string } | undefined;
  ProgramForm: { programId: ProgramKind };
  CenterInfoForm: undefined;
};
