import { defineStrings } from '../define-strings';

export const planStrings = defineStrings({
  en: {
    title: 'Plan',
    yours: 'Your plan',
    ownOnly:
      'This plan is for sites that you own. Sites shared with you run on their owner’s plan.',
    seePlans: 'See plans',
    atLargest: 'The largest plan is full',
    upgrade: {
      sites: 'Upgrade to add a site',
      seats: 'Upgrade to add a teammate',
      agent: 'Upgrade to use the agent',
    },
    upgradeDetail: {
      sites: 'Every site in your plan is in use.',
      seats: 'Every seat in your plan is taken.',
      agent: 'The agent answers visitors at any hour.',
    },
    noAgent: 'No agent',
    limits: {
      sites: {
        one: '%{number} site',
        other: '%{number} sites',
      },
      seats: {
        one: 'Just you',
        other: '%{number} people, you included',
      },
      agentRepliesPerMonth: '%{number} agent replies a month',
    },
    usage: {
      sites: 'Sites',
      seats: 'Team seats',
      agentRepliesPerMonth: 'Agent replies this month',
    },
    usedOf: '%{used} of %{limit}',
    over: {
      sites: 'Your newest sites are read-only, and their bubble is hidden.',
      seats: 'Members without a seat are suspended.',
    },
    until: 'Runs until %{date}',
    ended: 'Your paid plan ended on %{date}',
    shopify: 'Billed through Shopify. Change it in your Shopify admin.',
    notSold: 'Plans aren’t sold on this server. Ask whoever runs it to change yours.',
    price: {
      monthly: '%{price} a month',
      yearly: '%{price} a year',
    },
    period: {
      monthly: 'For one month',
      yearly: 'For one year',
    },
    test: 'Test purchase',
    testDetail: 'These are test purchases: no money is taken, and nothing renews.',
    smaller: 'On this smaller plan, extra sites become read-only and members are suspended.',
    answer: {
      approve: 'Confirm test purchase',
      delay: 'Simulate a slow payment',
      decline: 'Simulate a refused payment',
    },
    outcome: {
      granted: 'You are now on %{plan}.',
      cancelled: 'Purchase cancelled. Your plan is unchanged.',
      refused: 'The purchase was refused. Your plan is unchanged.',
      slow: 'The payment is taking a while. Your plan changes when it goes through.',
      nothingToRestore: 'There is no purchase to restore.',
    },
    restore: 'Restore purchase',
  },
  fr: {
    title: 'Forfait',
    yours: 'Votre forfait',
    ownOnly:
      'Ce forfait vaut pour vos propres sites. Les sites partagés avec vous suivent le forfait de leur propriétaire.',
    seePlans: 'Voir les forfaits',
    atLargest: 'Le plus grand forfait est complet',
    upgrade: {
      sites: 'Changez de forfait pour ajouter un site',
      seats: 'Changez de forfait pour inviter quelqu’un',
      agent: 'Changez de forfait pour utiliser l’agent',
    },
    upgradeDetail: {
      sites: 'Tous les sites de votre forfait sont utilisés.',
      seats: 'Toutes les places de votre forfait sont prises.',
      agent: 'L’agent répond aux visiteurs à toute heure.',
    },
    noAgent: 'Sans agent',
    limits: {
      sites: {
        one: '%{number} site',
        other: '%{number} sites',
      },
      seats: {
        one: 'Vous uniquement',
        other: '%{number} personnes, vous compris',
      },
      agentRepliesPerMonth: '%{number} réponses de l’agent par mois',
    },
    usage: {
      sites: 'Sites',
      seats: 'Places dans l’équipe',
      agentRepliesPerMonth: 'Réponses de l’agent ce mois-ci',
    },
    usedOf: '%{used} sur %{limit}',
    over: {
      sites: 'Vos sites les plus récents sont en lecture seule et leur bulle est masquée.',
      seats: 'Les membres sans place sont suspendus.',
    },
    until: 'Valable jusqu’au %{date}',
    ended: 'Votre forfait payant a pris fin le %{date}',
    shopify: 'Facturé par Shopify. Modifiez-le dans votre interface Shopify.',
    notSold: 'Ce serveur ne vend pas de forfaits. Demandez à son responsable de changer le vôtre.',
    price: {
      monthly: '%{price} par mois',
      yearly: '%{price} par an',
    },
    period: {
      monthly: 'Pour un mois',
      yearly: 'Pour un an',
    },
    test: 'Achat de test',
    testDetail: 'Ce sont des achats de test : rien n’est débité ni renouvelé.',
    smaller:
      'Avec ce forfait plus petit, les sites en trop passent en lecture seule et les membres sont suspendus.',
    answer: {
      approve: 'Confirmer l’achat de test',
      delay: 'Simuler un paiement lent',
      decline: 'Simuler un paiement refusé',
    },
    outcome: {
      granted: 'Vous avez maintenant le forfait %{plan}.',
      cancelled: 'Achat annulé. Votre forfait ne change pas.',
      refused: 'L’achat a été refusé. Votre forfait ne change pas.',
      slow: 'Le paiement prend du temps. Votre forfait changera dès qu’il aboutira.',
      nothingToRestore: 'Aucun achat à restaurer.',
    },
    restore: 'Restaurer l’achat',
  },
  es: {
    title: 'Plan',
    yours: 'Tu plan',
    ownOnly:
      'Este plan es para tus propios sitios. Los sitios compartidos contigo usan el plan de su propietario.',
    seePlans: 'Ver planes',
    atLargest: 'El plan más grande está completo',
    upgrade: {
      sites: 'Mejora tu plan para añadir un sitio',
      seats: 'Mejora tu plan para invitar a alguien',
      agent: 'Mejora tu plan para usar el agente',
    },
    upgradeDetail: {
      sites: 'Todos los sitios de tu plan están en uso.',
      seats: 'Todas las plazas de tu plan están ocupadas.',
      agent: 'El agente responde a los visitantes a cualquier hora.',
    },
    noAgent: 'Sin agente',
    limits: {
      sites: {
        one: '%{number} sitio',
        other: '%{number} sitios',
      },
      seats: {
        one: 'Solo tú',
        other: '%{number} personas, contándote a ti',
      },
      agentRepliesPerMonth: '%{number} respuestas del agente al mes',
    },
    usage: {
      sites: 'Sitios',
      seats: 'Plazas del equipo',
      agentRepliesPerMonth: 'Respuestas del agente este mes',
    },
    usedOf: '%{used} de %{limit}',
    over: {
      sites: 'Tus sitios más recientes son de solo lectura y su burbuja está oculta.',
      seats: 'Los miembros sin plaza están suspendidos.',
    },
    until: 'Válido hasta el %{date}',
    ended: 'Tu plan de pago terminó el %{date}',
    shopify: 'Facturado por Shopify. Cámbialo en tu panel de Shopify.',
    notSold: 'Este servidor no vende planes. Pide a quien lo administra que cambie el tuyo.',
    price: {
      monthly: '%{price} al mes',
      yearly: '%{price} al año',
    },
    period: {
      monthly: 'Durante un mes',
      yearly: 'Durante un año',
    },
    test: 'Compra de prueba',
    testDetail: 'Son compras de prueba: no se cobra ni se renueva nada.',
    smaller:
      'Con este plan menor, los sitios que sobren serán de solo lectura y los miembros quedarán suspendidos.',
    answer: {
      approve: 'Confirmar compra de prueba',
      delay: 'Simular un pago lento',
      decline: 'Simular un pago rechazado',
    },
    outcome: {
      granted: 'Ahora tienes el plan %{plan}.',
      cancelled: 'Compra cancelada. Tu plan no cambia.',
      refused: 'La compra fue rechazada. Tu plan no cambia.',
      slow: 'El pago está tardando. Tu plan cambiará cuando se complete.',
      nothingToRestore: 'No hay ninguna compra que restaurar.',
    },
    restore: 'Restaurar compra',
  },
  de: {
    title: 'Tarif',
    yours: 'Dein Tarif',
    ownOnly:
      'Dieser Tarif gilt für deine eigenen Websites. Mit dir geteilte Websites laufen im Tarif ihres Inhabers.',
    seePlans: 'Tarife ansehen',
    atLargest: 'Der größte Tarif ist ausgeschöpft',
    upgrade: {
      sites: 'Upgrade für eine weitere Website',
      seats: 'Upgrade für ein weiteres Teammitglied',
      agent: 'Upgrade für den Agenten',
    },
    upgradeDetail: {
      sites: 'Alle Websites deines Tarifs sind belegt.',
      seats: 'Alle Plätze deines Tarifs sind belegt.',
      agent: 'Der Agent antwortet Besuchern rund um die Uhr.',
    },
    noAgent: 'Kein Agent',
    limits: {
      sites: {
        one: '%{number} Website',
        other: '%{number} Websites',
      },
      seats: {
        one: 'Nur du',
        other: '%{number} Personen, dich eingeschlossen',
      },
      agentRepliesPerMonth: '%{number} Antworten des Agenten pro Monat',
    },
    usage: {
      sites: 'Websites',
      seats: 'Plätze im Team',
      agentRepliesPerMonth: 'Antworten des Agenten in diesem Monat',
    },
    usedOf: '%{used} von %{limit}',
    over: {
      sites: 'Deine neuesten Websites sind schreibgeschützt, ihre Chatblase ist ausgeblendet.',
      seats: 'Mitglieder ohne Platz sind pausiert.',
    },
    until: 'Läuft bis %{date}',
    ended: 'Dein bezahlter Tarif endete am %{date}',
    shopify: 'Abrechnung über Shopify. Ändere den Tarif im Shopify-Adminbereich.',
    notSold: 'Dieser Server verkauft keine Tarife. Bitte den Betreiber, deinen zu ändern.',
    price: {
      monthly: '%{price} pro Monat',
      yearly: '%{price} pro Jahr',
    },
    period: {
      monthly: 'Für einen Monat',
      yearly: 'Für ein Jahr',
    },
    test: 'Testkauf',
    testDetail: 'Das sind Testkäufe: Nichts wird abgebucht oder verlängert.',
    smaller:
      'In diesem kleineren Tarif werden überzählige Websites schreibgeschützt und Mitglieder pausiert.',
    answer: {
      approve: 'Testkauf bestätigen',
      delay: 'Langsame Zahlung simulieren',
      decline: 'Abgelehnte Zahlung simulieren',
    },
    outcome: {
      granted: 'Du nutzt jetzt %{plan}.',
      cancelled: 'Kauf abgebrochen. Dein Tarif bleibt unverändert.',
      refused: 'Der Kauf wurde abgelehnt. Dein Tarif bleibt unverändert.',
      slow: 'Die Zahlung dauert etwas. Dein Tarif ändert sich, sobald sie bestätigt ist.',
      nothingToRestore: 'Es gibt keinen Kauf zum Wiederherstellen.',
    },
    restore: 'Kauf wiederherstellen',
  },
  it: {
    title: 'Piano',
    yours: 'Il tuo piano',
    ownOnly:
      'Questo piano vale per i tuoi siti. I siti condivisi con te usano il piano del loro proprietario.',
    seePlans: 'Vedi i piani',
    atLargest: 'Il piano più grande è al completo',
    upgrade: {
      sites: 'Cambia piano per aggiungere un sito',
      seats: 'Cambia piano per invitare qualcuno',
      agent: 'Cambia piano per usare l’agente',
    },
    upgradeDetail: {
      sites: 'Tutti i siti del tuo piano sono in uso.',
      seats: 'Tutti i posti del tuo piano sono occupati.',
      agent: 'L’agente risponde ai visitatori a qualsiasi ora.',
    },
    noAgent: 'Senza agente',
    limits: {
      sites: {
        one: '%{number} sito',
        other: '%{number} siti',
      },
      seats: {
        one: 'Solo tu',
        other: '%{number} persone, te incluso',
      },
      agentRepliesPerMonth: '%{number} risposte dell’agente al mese',
    },
    usage: {
      sites: 'Siti',
      seats: 'Posti nel team',
      agentRepliesPerMonth: 'Risposte dell’agente questo mese',
    },
    usedOf: '%{used} su %{limit}',
    over: {
      sites: 'I tuoi siti più recenti sono in sola lettura e la loro bolla è nascosta.',
      seats: 'I membri senza posto sono sospesi.',
    },
    until: 'Valido fino al %{date}',
    ended: 'Il tuo piano a pagamento è scaduto il %{date}',
    shopify: 'Fatturato da Shopify. Modificalo nel pannello di Shopify.',
    notSold: 'Questo server non vende piani. Chiedi a chi lo gestisce di cambiare il tuo.',
    price: {
      monthly: '%{price} al mese',
      yearly: '%{price} all’anno',
    },
    period: {
      monthly: 'Per un mese',
      yearly: 'Per un anno',
    },
    test: 'Acquisto di prova',
    testDetail: 'Sono acquisti di prova: nessun addebito e nessun rinnovo.',
    smaller:
      'Con questo piano più piccolo, i siti in più diventano di sola lettura e i membri vengono sospesi.',
    answer: {
      approve: 'Conferma l’acquisto di prova',
      delay: 'Simula un pagamento lento',
      decline: 'Simula un pagamento rifiutato',
    },
    outcome: {
      granted: 'Ora hai il piano %{plan}.',
      cancelled: 'Acquisto annullato. Il tuo piano non cambia.',
      refused: 'L’acquisto è stato rifiutato. Il tuo piano non cambia.',
      slow: 'Il pagamento richiede tempo. Il piano cambierà appena sarà confermato.',
      nothingToRestore: 'Non ci sono acquisti da ripristinare.',
    },
    restore: 'Ripristina acquisto',
  },
  pt: {
    title: 'Plano',
    yours: 'O seu plano',
    ownOnly:
      'Este plano é para os seus próprios sites. Os sites partilhados consigo usam o plano do proprietário.',
    seePlans: 'Ver planos',
    atLargest: 'O maior plano está completo',
    upgrade: {
      sites: 'Mude de plano para adicionar um site',
      seats: 'Mude de plano para convidar alguém',
      agent: 'Mude de plano para usar o agente',
    },
    upgradeDetail: {
      sites: 'Todos os sites do seu plano estão em uso.',
      seats: 'Todos os lugares do seu plano estão ocupados.',
      agent: 'O agente responde aos visitantes a qualquer hora.',
    },
    noAgent: 'Sem agente',
    limits: {
      sites: {
        one: '%{number} site',
        other: '%{number} sites',
      },
      seats: {
        one: 'Só para si',
        other: '%{number} pessoas, a contar consigo',
      },
      agentRepliesPerMonth: '%{number} respostas do agente por mês',
    },
    usage: {
      sites: 'Sites',
      seats: 'Lugares na equipa',
      agentRepliesPerMonth: 'Respostas do agente este mês',
    },
    usedOf: '%{used} de %{limit}',
    over: {
      sites: 'Os seus sites mais recentes são só de leitura e o balão está oculto.',
      seats: 'Os membros sem lugar estão suspensos.',
    },
    until: 'Válido até %{date}',
    ended: 'O seu plano pago terminou a %{date}',
    shopify: 'Faturado pela Shopify. Altere-o no painel da Shopify.',
    notSold: 'Este servidor não vende planos. Peça a quem o gere que altere o seu.',
    price: {
      monthly: '%{price} por mês',
      yearly: '%{price} por ano',
    },
    period: {
      monthly: 'Por um mês',
      yearly: 'Por um ano',
    },
    test: 'Compra de teste',
    testDetail: 'São compras de teste: nada é cobrado nem renovado.',
    smaller: 'Neste plano menor, os sites a mais ficam só de leitura e os membros são suspensos.',
    answer: {
      approve: 'Confirmar compra de teste',
      delay: 'Simular um pagamento lento',
      decline: 'Simular um pagamento recusado',
    },
    outcome: {
      granted: 'Agora tem o plano %{plan}.',
      cancelled: 'Compra cancelada. O seu plano mantém-se.',
      refused: 'A compra foi recusada. O seu plano mantém-se.',
      slow: 'O pagamento está a demorar. O plano muda assim que for confirmado.',
      nothingToRestore: 'Não há nenhuma compra para restaurar.',
    },
    restore: 'Restaurar compra',
  },
});
