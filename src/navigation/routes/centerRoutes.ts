import type { ProgramKind } from '../../../domain/schedule/session';

export type CenterRoutes = {
  Development: undefined;
  Program: { programId: ProgramKind };
  AboutUs: undefined;
  ContentMenu: undefined;
  ContentForm: undefined;
  ProgramForm: { programId: ProgramKind };
  CenterInfoForm: undefined;
};
