import type { TeacherSummary } from '../../../domain/teacher/earnings';
import { teacherSummaryListener } from '../../store/slices/teacherSlice';
import { useUid } from '../auth/useUid';
import { useAppSelector } from '../useAppSelector';
import { useListener } from '../useListener';

export function useTeacherSummary(): TeacherSummary | null {
  useListener(teacherSummaryListener, useUid());
  return useAppSelector(state => state.teacher.summary);
}
