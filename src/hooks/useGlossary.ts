import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import {
  buildGlossaryIndex,
  type GlossaryEntry,
} from '../domain/glossary/glossaryIndex';
import { createGlossaryQuery } from '../services/queries/referenceQueries';
import { useServices } from './useServices';

export function useGlossaryIndex(): UseQueryResult<GlossaryEntry[]> {
  const { api } = useServices();
  return useQuery({ ...createGlossaryQuery(api), select: buildGlossaryIndex });
}
