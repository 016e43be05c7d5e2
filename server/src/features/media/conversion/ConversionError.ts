const FAILURE_MESSAGES = {
  ffmpegMissing:
    'Ce fichier doit être converti, mais le programme ffmpeg manque sur le serveur. Prévenez la personne qui le gère, ou choisissez un fichier MP3.',
  unsupported: 'Ce fichier n’est pas un enregistrement audio ou vidéo lisible.',
  damaged:
    'Ce fichier est endommagé ou incomplet. Demandez-en une autre copie.',
  tooLong: 'Cet enregistrement dépasse 8\u00a0heures. Découpez-le en épisodes.',
  timeout:
    'La conversion a pris trop de temps. Découpez l’enregistrement, ou envoyez-le dans une qualité plus basse.',
  diskFull:
    'Le serveur n’a plus de place pour convertir ce fichier. Prévenez la personne qui le gère.',
  interrupted:
    'La conversion a été interrompue plusieurs fois. Envoyez de nouveau le fichier.',
  encodingFailed:
    'Ce fichier n’a pas pu être converti\u00a0: il est endommagé, ou dans un format inconnu du serveur.',
};

export type FailureCause = keyof typeof FAILURE_MESSAGES;

/** A failure that another attempt would repeat. */
export class ConversionError extends Error {
  /** What the editor reads. */
  readonly userMessage: string;

  constructor(
    readonly failureCause: FailureCause,
    detail = '',
  ) {
    super(`conversion failed (${failureCause}) ${detail}`.trim());
    this.userMessage = FAILURE_MESSAGES[failureCause];
  }
}
