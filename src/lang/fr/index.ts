import type { Translation } from '../types';
import { account } from './account';
import { acknowledgement } from './acknowledgement';
import { capture } from './capture';
import { checklist } from './checklist';
import { common } from './common';
import { compare } from './compare';
import { errors } from './errors';
import { fileDetail } from './fileDetail';
import { files } from './files';
import { newFile } from './newFile';
import { record } from './record';
import { report } from './report';
import { seal } from './seal';
import { settings } from './settings';
import { signIn } from './signIn';
import { templates } from './templates';
import { verify } from './verify';

export const fr: Translation = {
  account,
  acknowledgement,
  capture,
  checklist,
  common,
  compare,
  errors,
  fileDetail,
  files,
  newFile,
  record,
  report,
  seal,
  settings,
  signIn,
  templates,
  verify,
};
