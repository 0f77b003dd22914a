import { defineStrings } from '../define-strings';

export const composerStrings = defineStrings({
  en: {
    reply: 'Reply',
    send: 'Send',
    emoji: 'Emoji',
    document: 'Attach a file',
    photo: 'Attach a photo',
    showTools: 'Emoji and attachments',
    removeFile: 'Remove %{name}',
    dropFiles: 'Drop to attach',
    readOnly:
      'This site is over the plan’s limit, so it is read-only. To reply again, its owner can upgrade or remove a site.',
    tooLong: 'Too long to send: %{length} of %{limit} characters.',
    notSaved: 'Not sent: this device could not save the reply. Free some space and send it again.',
    fileTooLarge: '%{name} is too large. A file can be up to %{maxSize}.',
    fileUnreadable: '%{name} is empty or could not be read.',
    fileLost: '%{name} was not sent before the app closed. Attach it again.',
    tooManyFiles: 'Up to %{maxFiles} files at a time. Send these, then attach the rest.',
    pickFailed: 'That could not be attached. Try again, or choose another file.',
  },
  fr: {
    reply: 'Réponse',
    send: 'Envoyer',
    emoji: 'Émojis',
    document: 'Joindre un fichier',
    photo: 'Joindre une photo',
    showTools: 'Émojis et pièces jointes',
    removeFile: 'Retirer %{name}',
    dropFiles: 'Déposez pour joindre',
    readOnly:
      'Ce site dépasse la limite de l’offre : il est en lecture seule. Pour répondre, son propriétaire peut changer d’offre ou retirer un site.',
    tooLong: 'Trop long pour être envoyé : %{length} caractères sur %{limit}.',
    notSaved:
      'Non envoyé : cet appareil n’a pas pu enregistrer la réponse. Libérez de l’espace et renvoyez-la.',
    fileTooLarge: '%{name} est trop volumineux. Un fichier peut faire jusqu’à %{maxSize}.',
    fileUnreadable: '%{name} est vide ou illisible.',
    fileLost:
      '%{name} n’a pas été envoyé avant la fermeture de l’application. Joignez-le de nouveau.',
    tooManyFiles:
      'Jusqu’à %{maxFiles} fichiers à la fois. Envoyez ceux-ci, puis joignez les autres.',
    pickFailed: 'Impossible de joindre cet élément. Réessayez ou choisissez un autre fichier.',
  },
  es: {
    reply: 'Respuesta',
    send: 'Enviar',
    emoji: 'Emojis',
    document: 'Adjuntar un archivo',
    photo: 'Adjuntar una foto',
    showTools: 'Emojis y adjuntos',
    removeFile: 'Quitar %{name}',
    dropFiles: 'Suelta para adjuntar',
    readOnly:
      'Este sitio supera el límite del plan y es de solo lectura. Para responder, su propietario puede mejorar el plan o quitar un sitio.',
    tooLong: 'Demasiado largo para enviarlo: %{length} de %{limit} caracteres.',
    notSaved:
      'No se envió: este dispositivo no pudo guardar la respuesta. Libera espacio y envíala de nuevo.',
    fileTooLarge: '%{name} es demasiado grande. Un archivo puede ocupar hasta %{maxSize}.',
    fileUnreadable: '%{name} está vacío o no se pudo leer.',
    fileLost: '%{name} no se envió antes de cerrarse la aplicación. Adjúntalo de nuevo.',
    tooManyFiles: 'Hasta %{maxFiles} archivos a la vez. Envía estos y luego adjunta el resto.',
    pickFailed: 'No se pudo adjuntar. Inténtalo de nuevo o elige otro archivo.',
  },
  de: {
    reply: 'Antwort',
    send: 'Senden',
    emoji: 'Emojis',
    document: 'Datei anhängen',
    photo: 'Foto anhängen',
    showTools: 'Emojis und Anhänge',
    removeFile: '%{name} entfernen',
    dropFiles: 'Zum Anhängen ablegen',
    readOnly:
      'Diese Website liegt über dem Tariflimit und ist schreibgeschützt. Zum Antworten braucht es einen größeren Tarif oder eine Website weniger.',
    tooLong: 'Zu lang zum Senden: %{length} von %{limit} Zeichen.',
    notSaved:
      'Nicht gesendet: Dieses Gerät konnte die Antwort nicht speichern. Bitte Speicher freigeben und erneut senden.',
    fileTooLarge: '%{name} ist zu groß. Eine Datei darf bis zu %{maxSize} groß sein.',
    fileUnreadable: '%{name} ist leer oder nicht lesbar.',
    fileLost:
      '%{name} wurde nicht gesendet, bevor die App geschlossen wurde. Bitte erneut anhängen.',
    tooManyFiles:
      'Bis zu %{maxFiles} Dateien auf einmal. Erst diese senden, dann den Rest anhängen.',
    pickFailed:
      'Das ließ sich nicht anhängen. Bitte erneut versuchen oder eine andere Datei wählen.',
  },
  it: {
    reply: 'Risposta',
    send: 'Invia',
    emoji: 'Emoji',
    document: 'Allega un file',
    photo: 'Allega una foto',
    showTools: 'Emoji e allegati',
    removeFile: 'Rimuovi %{name}',
    dropFiles: 'Rilascia per allegare',
    readOnly:
      'Questo sito supera il limite del piano ed è in sola lettura. Per rispondere, il proprietario può cambiare piano o rimuovere un sito.',
    tooLong: 'Troppo lungo per l’invio: %{length} caratteri su %{limit}.',
    notSaved:
      'Non inviata: questo dispositivo non ha potuto salvare la risposta. Libera spazio e inviala di nuovo.',
    fileTooLarge: '%{name} è troppo grande. Un file può arrivare a %{maxSize}.',
    fileUnreadable: '%{name} è vuoto o illeggibile.',
    fileLost: '%{name} non è stato inviato prima della chiusura dell’app. Allegalo di nuovo.',
    tooManyFiles: 'Fino a %{maxFiles} file alla volta. Invia questi, poi allega gli altri.',
    pickFailed: 'Impossibile allegarlo. Riprova o scegli un altro file.',
  },
  pt: {
    reply: 'Resposta',
    send: 'Enviar',
    emoji: 'Emojis',
    document: 'Anexar um ficheiro',
    photo: 'Anexar uma foto',
    showTools: 'Emojis e anexos',
    removeFile: 'Remover %{name}',
    dropFiles: 'Largue para anexar',
    readOnly:
      'Este site excede o limite do plano e é só de leitura. Para responder, o proprietário pode mudar de plano ou remover um site.',
    tooLong: 'Demasiado longo para enviar: %{length} de %{limit} caracteres.',
    notSaved:
      'Não enviada: este dispositivo não conseguiu guardar a resposta. Liberte espaço e envie-a de novo.',
    fileTooLarge: '%{name} é demasiado grande. Um ficheiro pode ter até %{maxSize}.',
    fileUnreadable: '%{name} está vazio ou não pôde ser lido.',
    fileLost: '%{name} não foi enviado antes de a aplicação fechar. Anexe-o de novo.',
    tooManyFiles: 'Até %{maxFiles} ficheiros de cada vez. Envie estes e depois anexe os restantes.',
    pickFailed: 'Não foi possível anexar. Tente de novo ou escolha outro ficheiro.',
  },
});
