import type { Translation } from '../../Translation';
import type * as en from '../en';

export const security: Translation<typeof en.security> = {
  title: 'Segurança',
  pin: {
    title: 'Alterar senha de 6\u00a0dígitos',
    heading: 'Primeiro, confirme que é você',
    description: 'Digite sua senha atual e depois escolha os 6 novos dígitos.',
    currentPin: 'Use a atual para confirmar a troca',
    changed: 'Senha de 6 dígitos alterada',
  },
  password: {
    title: 'Alterar senha de acesso',
    current: 'Senha atual',
    new: 'Nova senha',
    hint: 'Pelo menos {{minLength}} caracteres.',
    missingCurrent: 'Digite sua senha atual.',
    unchanged: 'Escolha uma senha diferente da atual.',
    signOutNote: 'Seus outros aparelhos serão desconectados.',
    submit: 'Salvar senha',
    changed: 'Senha de acesso alterada',
  },
  devices: {
    title: 'Aparelhos conectados',
    current: 'Este celular',
    others: 'Outros aparelhos',
    unnamed: 'Aparelho sem nome',
    activeNow: 'Em uso agora',
    lastActive: 'Último uso: {{time}}',
    noOthers: { title: 'Nenhum outro aparelho', message: 'Só este celular está conectado.' },
    advice: 'Não reconhece algum? Desconecte o aparelho e altere sua senha de acesso.',
  },
  revoke: {
    title: 'Desconectar este aparelho?',
    message: 'Ele perde o acesso agora e precisa da sua senha para entrar de novo.',
    device: 'Aparelho',
    signedIn: 'Conectado desde',
    confirm: 'Desconectar aparelho',
    done: 'Aparelho desconectado',
  },
  biometricLock: {
    title: 'Bloqueio por biometria',
    description: 'Pede sua digital ou seu rosto ao abrir o app',
    unavailable: 'Cadastre antes uma digital ou um rosto nos ajustes do celular',
    prompt: 'Confirme que é você',
  },
  lockScreen: {
    title: 'Seu Tilim está protegido',
    message: 'Use sua digital ou seu rosto para entrar.',
    unlock: 'Desbloquear',
  },
};
