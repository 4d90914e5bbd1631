import Bug from '@lucide/icons/icons/bug';
import Cloud from '@lucide/icons/icons/cloud';
import EyeOff from '@lucide/icons/icons/eye-off';
import Lock from '@lucide/icons/icons/lock';
import Mail from '@lucide/icons/icons/mail';
import Smartphone from '@lucide/icons/icons/smartphone';
import Trash from '@lucide/icons/icons/trash';

export const PRIVACY_SECTIONS = [
  {
    title: 'What is stored',
    facts: [
      {
        icon: Smartphone,
        title: 'On this device',
        text: 'A copy of everything you plan and write, so that Waylight works offline. Signing out removes it.',
      },
      {
        icon: Cloud,
        title: 'In your account',
        text: 'Your e-mail address, settings, plans and diary. Your password is kept only in a form that can’t be read back.',
      },
      {
        icon: Trash,
        title: 'Until you say so',
        text: 'Deleting your account removes all of it from our server and from this device.',
      },
    ],
  },
  {
    title: 'What is sent',
    facts: [
      {
        icon: Lock,
        title: 'Your changes',
        text: 'They go to our server and on to your other devices, encrypted on the way. The server itself can read them.',
      },
      {
        icon: Mail,
        title: 'One kind of e-mail',
        text: 'A code, when you ask to reset your password.',
      },
      {
        icon: Bug,
        title: 'Crash reports',
        text: 'If the phone app crashes, it tells Bugsnag where in the code that happened, and for which account. Never anything you typed.',
      },
      {
        icon: EyeOff,
        title: 'Nothing else',
        text: 'No adverts, no tracking and no usage statistics.',
      },
    ],
  },
];
