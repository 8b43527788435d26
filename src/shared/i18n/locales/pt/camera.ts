import type { Translation } from '../../Translation';
import type * as en from '../en';

export const camera: Translation<typeof en.camera> = {
  deniedTitle: 'Sem acesso à câmera',
  deniedMessage: 'Permita o uso da câmera ou escolha uma foto da galeria.',
  allow: 'Permitir câmera',
  openSettings: 'Abrir ajustes',
  failedTitle: 'A câmera não funcionou',
  failedMessage: 'Tente de novo ou escolha uma foto da galeria.',
  takePhoto: 'Tirar foto',
  pickPhoto: 'Escolher da galeria',
  usePhoto: 'Usar esta foto',
  retake: 'Tirar outra',
  preview: 'Sua foto',
  reviewHint: 'Ficou nítida, bem iluminada e sem cortes?',
  subjects: {
    id_front: {
      title: 'Frente do documento',
      hint: 'Encaixe na moldura o lado com a foto.',
    },
    id_back: {
      title: 'Verso do documento',
      hint: 'Vire o documento e encaixe na moldura.',
    },
    selfie: {
      title: 'Selfie',
      hint: 'Centralize o rosto, sem boné nem óculos.',
    },
    selfie_with_id: {
      title: 'Selfie com documento',
      hint: 'Segure o documento abaixo do rosto, com a foto\u00a0à\u00a0mostra.',
    },
  },
};
