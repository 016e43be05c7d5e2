import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { GlossaryTerm } from '../domain/glossary/glossaryIndex';
import { createGlossaryQuery } from '../services/queries/glossaryQueries';
import { useServices } from './useServices';

export function useGlossary(): UseQueryResult<GlossaryTerm[]> {
  return useQuery(createGlossaryQuery(useServices().api));
}
