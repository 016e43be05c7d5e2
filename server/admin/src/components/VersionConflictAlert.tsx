import { Alert, AlertTitle, Button, Stack } from '@mui/material';
import {
  createContext,
  use,
  useEffect,
  useRef,
  type ReactElement,
} from 'react';
import {
  useDataProvider,
  useNotify,
  useRecordContext,
  useRefresh,
  useResourceContext,
} from 'react-admin';
import { useFormContext } from 'react-hook-form';

export const VersionConflictContext = createContext({
  hasConflict: false,
  clearConflict: () => {},
});

/** After a 409, lets the editor save over the other version or load it. */
export function VersionConflictAlert(): ReactElement | null {
  const { hasConflict, clearConflict } = use(VersionConflictContext);
  const dataProvider = useDataProvider();
  const resource = useResourceContext();
  const record = useRecordContext();
  const { setValue } = useFormContext();
  const refresh = useRefresh();
  const notify = useNotify();
  const buttonRef = useRef<HTMLButtonElement>(null);
  useEffect(() => {
    buttonRef.current?.scrollIntoView({ block: 'center' });
  }, [hasConflict]);
  if (!hasConflict || !resource || !record) return null;

  const saveOverLatestVersion = async (): Promise<void> => {
    const form = buttonRef.current?.form;
    const { data } = await dataProvider.getOne(resource, { id: record.id });
    setValue('version', data.version);
    clearConflict();
    form?.requestSubmit();
  };

  const loadLatestVersion = (): void => {
    clearConflict();
    refresh();
  };

  return (
    <Alert severity="warning" sx={{ width: '100%', mb: 2 }}>
      <AlertTitle>
        Cet élément a été modifié depuis que vous l’avez ouvert.
      </AlertTitle>
      Votre texte est toujours là, mais il n’est pas enregistré. Il ne
      remplacera que les champs que vous avez modifiés.
      <Stack direction="row" sx={{ mt: 1.5, gap: 1, flexWrap: 'wrap' }}>
        <Button
          ref={buttonRef}
          variant="contained"
          color="warning"
          onClick={() =>
            saveOverLatestVersion().catch((error: Error) =>
              notify(error.message, { type: 'error' }),
            )
          }
        >
          Remplacer par ma version
        </Button>
        <Button color="warning" onClick={loadLatestVersion}>
          Abandonner mes modifications
        </Button>
      </Stack>
    </Alert>
  );
}
