import { useSelector, useStore } from 'react-redux';
import type { RootState } from '../store/rootState';

export const useAppSelector = useSelector.withTypes<RootState>();

export const useAppStore = useStore<RootState>;
