/** Chat spellings that models do not know. Only those with one likely meaning are listed. */
const spellings: Record<string, string> = {
  en: `u=you,ur=your,pls=please,plz=please,thx=thanks,thnx=thanks,ty=thank you,tmrw=tomorrow,tmr=tomorrow,
    tonite=tonight,2nite=tonight,2night=tonight,2moro=tomorrow,2morrow=tomorrow,2day=today,ttyl=talk to you later,
    bc=because,cuz=because,idk=I don't know,omw=on my way,brb=be right back,np=no problem,
    asap=as soon as possible,btw=by the way,fyi=for your information,nvm=never mind,lmk=let me know,rn=right now,
    ppl=people,mgr=manager,mins=minutes,gonna=going to,wanna=want to,gotta=have to,i=I,im=I'm,ive=I've,dont=don't,
    doesnt=doesn't,didnt=didn't,cant=can't,wont=won't,isnt=isn't,arent=aren't,wasnt=wasn't,havent=haven't,
    hasnt=hasn't,couldnt=couldn't,shouldnt=shouldn't,wouldnt=wouldn't,thats=that's,whats=what's,whos=who's,
    theres=there's,youre=you're,theyre=they're`,
  es: `q=que,xq=porque,pq=porque,tb=también,tmb=también,xfa=por favor,porfa=por favor,porfavor=por favor,
    grax=gracias,dnd=dónde,ntp=no te preocupes,finde=fin de semana,mñn=mañana,manana=mañana`,
  fr: `stp=s'il te plaît,svp=s'il vous plaît,bcp=beaucoup,pk=pourquoi,pq=pourquoi,dsl=désolé,bjr=bonjour,slt=salut,
    mrc=merci,jsp=je ne sais pas,rdv=rendez-vous,tjrs=toujours,ajd=aujourd'hui,auj=aujourd'hui,qqn=quelqu'un,pb=problème`,
  pt: `vc=você,vcs=vocês,voce=você,voces=vocês,q=que,pq=porque,tb=também,tbm=também,tambem=também,hj=hoje,
    amanha=amanhã,nao=não,ñ=não,td=tudo,mt=muito,mto=muito,pf=por favor,pfv=por favor,pfvr=por favor,obg=obrigado,
    vlw=obrigado,blz=está bem,qdo=quando,qnd=quando,cmg=comigo,ngm=ninguém,alguem=alguém,ninguem=ninguém,dps=depois,
    agr=agora,msg=mensagem,tô=estou,to=estou,tá=está,ta=está,tava=estava,estao=estão,ja=já,eh=é,oq=o que,
    cadê=onde está,cade=onde está,pra=para,ate=até,sao=são,sabado=sábado,terca=terça,horario=horário,ferias=férias,reuniao=reunião,onibus=ônibus,
    transito=trânsito,atencao=atenção,entao=então,valeu=obrigado,pro=para o,pros=para os,pras=para as,
    pd=pode,denovo=de novo,cartao=cartão,naum=não,amnh=amanhã,msm=mesmo,qto=quanto,aki=aqui`,
  de: `vllt=vielleicht,vlt=vielleicht,evtl=eventuell,nix=nichts`,
  ru: `спс=спасибо,пж=пожалуйста,пжл=пожалуйста,щас=сейчас,сёдня=сегодня`,
};

const tables = new Map(
  Object.entries(spellings).map(([language, list]) => [
    language,
    new Map(list.split(/,\s*/).map((entry) => entry.split("=") as [string, string])),
  ]),
);

const looseWord = /(?<![\p{L}\p{N}'’./-])[\p{L}2]\p{Ll}*(?![\p{L}\p{N}/-]|\.\p{L})/gu;

/** Spellings that have their meaning only before certain words. */
const spellingsInContext: Record<string, [RegExp, string][]> = {
  en: [[/(?<=^|[,"“] ?)its(?= (?:an?|the|not|too|so|ok|on|in|at|my|\p{Sc}?\d\S*)(?!\p{L}))/giu, "it's"]],
  pt: [
    // Before a number it is "número", and a lost "não" turns the sentence around.
    [/(?<=^|[ ,])(?<!letra )n(?= \p{Ll}|$)/gu, "não"],
    [/(?<=^| )p\/ ?(?=[\p{L}\d]{2}|\d)/gu, "para "],
    [/(?<=^| )c\/ ?(?=\p{L}{2})/gu, "com "],
    [/(?<=^| )s\/ ?(?=\p{L}{2})/gu, "sem "],
  ],
};

/** "obrigadooooo" and "gooood". German is left its triple letters, and Roman numerals theirs. */
function shortenDrawls(sentence: string, language: string): string {
  const drawl = language === "de" ? /(\p{Ll})\1{3,}(?=(\p{L})?)/gu : /([^\P{Ll}iwx])\1{2,}(?=(\p{L})?)/gu;
  return sentence.replace(drawl, (_run, letter: string, next: string | undefined) =>
    language === "en" && next && "oel".includes(letter) ? letter + letter : letter,
  );
}

export function spellOut(sentence: string, language: string): string {
  const table = tables.get(language);
  const spelled = shortenDrawls(sentence, language).replace(
    looseWord,
    (word, offset: number) => table?.get(offset === 0 ? word.toLowerCase() : word) ?? word,
  );
  return (spellingsInContext[language] ?? []).reduce(
    (text, [spelling, words]) => text.replace(spelling, words),
    spelled,
  );
}
