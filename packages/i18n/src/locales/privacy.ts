/** Part of the settings' texts. It has no punk wording, since it must be taken at its word. */
export const privacy = {
  en: {
    title: "Privacy",
    summary: "What is stored, and who can see it",
    device: {
      title: "On your device",
      text: "Your squad, calendar, photos and notes are stored on this device. There is no tracking, no advertising and no analytics. Photos lose their location data before they are stored.",
    },
    children: {
      title: "Children",
      text: "Without recorded consent, graphics show a player under 18 as a silhouette with first name and initial. No graphic shows a child's date of birth.",
    },
    server: {
      title: "The server",
      text: "The app talks to one server only, the one named in Settings. Whoever runs it can read its database, and sees your network address whenever the app connects.",
    },
    account: {
      title: "Your account",
      text: "You need one only to share a team or to use the community. The server keeps your e-mail address, your name and a hash of your password. You can delete your account in the app.",
    },
    sharing: {
      title: "When you share a team",
      text: "Its data and photos go to the server, which gives them only to the team's members. View-only members, such as a club representative, see the squad with birthdates and ratings, the calendar, results and attendance, but no staff notes. The parents' calendar, if you switch it on, shows times, places and opponents to anyone with its address. Stopping sharing erases the team from the server.",
    },
    community: {
      title: "The drill community",
      text: "A drill that you publish, with the name that you choose for it, can be seen and copied by everyone with an account on the server. They never see your e-mail address or your team. The server keeps your likes, reports and hidden authors, and whoever runs it can see who published a drill. Unpublishing or deleting your account removes your drills; copies that others downloaded stay with them.",
    },
    assistant: {
      title: "The AI assistant",
      text: "It sends the server what you enter about the opponent, your team's age group and players a side, and your language and tone, but nothing about any player. The server answers from built-in rules, and stores neither question nor answer. If its operator has connected a language model that they run, your question goes to that model too. Each answer says which it was.",
    },
    reading: {
      title: "News and predictions",
      text: "The app asks the server for them with your language and the date, and keeps them on your device for offline reading. They need no account. What you read is not reported. There are no links to bookmakers.",
    },
    files: {
      title: "Files that you make",
      text: "Graphics, PDFs, exports and backups are made on your device, and go only where you send them. A backup holds your players' data and is not encrypted, so keep it safe.",
    },
  },
  de: {
    title: "Datenschutz",
    summary: "Was gespeichert wird und wer es sieht",
    device: {
      title: "Auf deinem Gerät",
      text: "Kader, Kalender, Fotos und Notizen liegen auf diesem Gerät. Es gibt kein Tracking, keine Werbung und keine Nutzungsanalyse. Fotos verlieren ihre Ortsdaten, bevor sie gespeichert werden.",
    },
    children: {
      title: "Kinder",
      text: "Ohne erfasste Einwilligung zeigen Grafiken Spieler unter 18 als Silhouette mit Vorname und Initiale. Keine Grafik zeigt das Geburtsdatum eines Kindes.",
    },
    server: {
      title: "Der Server",
      text: "Die App spricht nur mit einem Server: dem aus den Einstellungen. Wer ihn betreibt, kann seine Datenbank lesen und sieht bei jeder Verbindung deine Netzwerkadresse.",
    },
    account: {
      title: "Dein Konto",
      text: "Du brauchst es nur, um ein Team zu teilen oder die Community zu nutzen. Der Server speichert deine E-Mail-Adresse, deinen Namen und einen Hash deines Passworts. Du kannst dein Konto in der App löschen.",
    },
    sharing: {
      title: "Wenn du ein Team teilst",
      text: "Seine Daten und Fotos gehen an den Server, der sie nur an Teammitglieder herausgibt. Mitglieder mit Leserecht, etwa aus dem Vorstand, sehen den Kader mit Geburtsdaten und Bewertungen, Kalender, Ergebnisse und Anwesenheit, aber keine Trainernotizen. Der Elternkalender zeigt, wenn du ihn einschaltest, allen mit seiner Adresse Zeiten, Orte und Gegner. Beendest du das Teilen, wird das Team vom Server gelöscht.",
    },
    community: {
      title: "Die Übungs-Community",
      text: "Eine Übung, die du veröffentlichst, können alle mit einem Konto auf dem Server sehen und kopieren, samt dem Namen, den du dafür wählst. Deine E-Mail-Adresse und dein Team sehen sie nie. Der Server speichert deine Likes, Meldungen und ausgeblendeten Autoren, und sein Betreiber kann sehen, wer eine Übung veröffentlicht hat. Wenn du sie zurückziehst oder dein Konto löschst, verschwinden deine Übungen; heruntergeladene Kopien bleiben bei den anderen.",
    },
    assistant: {
      title: "Der KI-Assistent",
      text: "Er schickt dem Server deine Angaben zum Gegner, Altersklasse und Spielerzahl deines Teams sowie Sprache und Tonfall, aber nichts über einzelne Spieler. Der Server antwortet nach eingebauten Regeln und speichert weder Frage noch Antwort. Hat sein Betreiber ein selbst betriebenes Sprachmodell angeschlossen, geht deine Frage auch dorthin. Jede Antwort nennt ihre Quelle.",
    },
    reading: {
      title: "News und Prognosen",
      text: "Die App ruft sie mit deiner Sprache und dem Datum vom Server ab und hebt sie zum Lesen ohne Netz auf. Ein Konto brauchst du dafür nicht. Was du liest, wird nicht gemeldet. Es gibt keine Links zu Wettanbietern.",
    },
    files: {
      title: "Dateien, die du erstellst",
      text: "Grafiken, PDFs, Exporte und Sicherungen entstehen auf deinem Gerät und gehen nur dorthin, wohin du sie schickst. Eine Sicherung enthält die Daten deiner Spieler und ist nicht verschlüsselt, bewahre sie also gut auf.",
    },
  },
};
