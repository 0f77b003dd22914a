import { expect, test } from 'vitest';
import { asksForPerson } from '../../src/conversations/asks-for-person';

test.each([
  'I want a human',
  'HUMAN!!!',
  'real person please',
  'Can I talk to someone?',
  'No, I’d like to speak with a real person about my order',
  'this is not helping can i talk to the owner',
  'Put me through to customer service',
  'I need a human to look at this',
  "I don't want to talk to a bot",
  'Je veux parler à un humain',
  'Puis-je parler à quelqu’un ?',
  'Un conseiller svp',
  'J’ai besoin d’une vraie personne',
  'Quiero hablar con una persona',
  '¿Me pasas con un agente?',
  'No, quiero un humano',
  'Ich möchte mit einem Menschen sprechen',
  'Kann ich bitte mit jemandem reden?',
  'Einen Mitarbeiter bitte',
  'Ich will einen Menschen',
  'Voglio parlare con un operatore',
  'Posso parlare con qualcuno?',
  'Vorrei una persona vera',
  'Quero falar com um atendente',
  'Posso falar com alguém?',
  'Preciso de um humano, por favor',
])('asks for a person: %s', (text) => {
  expect(asksForPerson(text)).toBe(true);
});

test.each([
  '',
  'hi',
  'Is this safe for human consumption?',
  'I want a human hair wig',
  'I need a person-sized bean bag',
  'Is the tent big enough for one person?',
  'Can someone else pick up my parcel?',
  'I need a cleaning agent for leather',
  "I don't want to talk to a human",
  'No need to speak to anyone, thanks',
  "I don't need a human",
  'Your customer service is great',
  'Je veux une tente pour une personne',
  'Je ne veux pas parler à un humain',
  'Pouvez-vous me conseiller un thé ?',
  'Quiero una peluca de cabello humano',
  'No quiero hablar con una persona',
  '¿Es para una persona o para dos?',
  'Ich brauche ein Zelt für eine Person',
  'Ich will nicht mit einem Menschen sprechen',
  'Gibt es Rabatt für Mitarbeiter?',
  'Vorrei un tavolo per una persona',
  'Non voglio parlare con un operatore',
  'Quero um presente para uma pessoa especial',
  'Não quero falar com um atendente',
])('does not: %s', (text) => {
  expect(asksForPerson(text)).toBe(false);
});
