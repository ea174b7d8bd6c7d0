/**
 * Each line is one given name in its usual forms. A short form can stand on several lines, which
 * does not relate those lines: Chris is Christopher or Christine, who are not each other.
 */
const FAMILIES = `
abigail abby abbie gail
abraham abe
albert al bert
alan allan allen al
alejandro alex
alexander alex xander sandy
alexandra alexa alex allie sandy
alexandre alex
alfred al fred alf
allison alison allie ali
amanda mandy
andrea andi andie
andrew andy drew
angela angie
ann anne annie
anthony tony
antonio tony
arnold arnie
arthur art artie
augustus august gus
barbara barb barbie
benjamin ben benny benji
bernard bernie
beverly bev
bradford brad
bradley brad
brian bryan
calvin cal
cameron cam
carol carole
caroline carolyn carrie
cassandra cassie
catherine katherine kathryn cathy kathy kate katie katy kat cat kit
charles charlie charley chuck chas chip
christian chris
christina christine chris christy chrissy tina
christopher chris topher kit
clayton clay
clifford cliff
clinton clint
curtis curt
cynthia cindy cyndi
daniel dan danny
danielle dani
david dave davey
deborah debra deb debbie debby
dennis denny
derek derrick derick
dominic dominick dom
donald don donnie donny
dorothy dot dottie
douglas doug
dustin dusty
edgar ed eddie
edmund edmond ed eddie
eduardo ed eddie
edward ed eddie eddy ted ned
edwin ed eddie
elijah eli
elizabeth liz lizzie beth betsy betty libby eliza
emily em emmy
eric erik erick
ernest ernie
eugene gene
francis frank fran
franklin frank frankie
frederick frederic fredrick fred freddie freddy fritz
gabriel gabe
gabrielle gabriella gabby
gerald gerry jerry
gerard gerry
gilbert gil
glenn glen
gordon gord gordy
gregory greg gregg
gustavo gus
harold hal harry
henry hank harry
herbert herb
howard howie
isaac ike
jacob jake
jacqueline jackie
james jim jimmy jimmie jamie
janet jan
janice jan
jason jay
jeffrey jeffery geoffrey jeff geoff
jennifer jen jenn jenny jennie
jeremiah jeremy
jerome jerry
jessica jess jessie
john jon johnny jack
jonathan jonathon johnathan johnathon jon john jonny
joseph joe joey
joshua josh
judith judy
julia julie
kathleen kathy kate katie
kenneth ken kenny
kimberly kimberley kim
kristen kristin kris
kristina kristine kris kristy kristi
kristopher kris
lawrence laurence larry
leonard len lenny leo
leslie les
lester les
louis lewis lou louie lew
lucas luke
madeline madeleine maddie maddy
manuel manny
margaret maggie meg peg peggy marge margie
mark marc
martin marty
marvin marv
matthew mathew matt mat matty
maxwell max
maximilian maximillian max
megan meghan meg
melanie mel
melissa missy mel
melvin mel
michael mike mikey mick mickey
michelle michele shelly
mitchell mitch
nathan nate
nathaniel nathanael nathan nate nat
neil neal
nicholas nicolas nickolas nikolas nick nic nik nicky
nicole nikki
norman norm
oliver ollie
pamela pam
patricia pat patty patti trish tricia
patrick pat
peter pete
philip phillip phil
rachel rachael
randall randal randy
randolph randy
raymond ray
rebecca becky becca
reginald reggie reg
ricardo rick ricky
richard rich richie rick ricky ric dick
robert rob robbie robby bob bobby bert
roberto rob
roderick rod
rodney rod
ronald ron ronnie ronny
rudolph rudy
russell russel russ rusty
salvatore sal
samantha sam
samuel sam sammy
sandra sandy sandi
sarah sara
scott scot scotty
sean shawn shaun
sebastian seb
sidney sid
stanley stan
stephanie stefanie steph
stephen steven steve
stuart stewart stu
susan sue susie suzy
suzanne sue suzy
terrence terence terrance terry
teresa theresa terri terry tess
theodore theo ted teddy
thomas tom tommy thom
timothy tim timmy
tobias toby
tyler ty
valerie val
vernon vern
victor vic
victoria vicki vicky tori
vincent vince vinny
virginia ginny
vladimir vlad
wallace wally
walter walt wally
wesley wes
william will willie willy bill billy liam wm
zachary zachery zackary zach zack zac zak
`;

const FORMS = new Map<string, string[]>();
for (const line of FAMILIES.trim().split('\n')) {
  const family = line.split(' ');
  for (const name of family) {
    const others = family.filter(other => other !== name);
    FORMS.set(name, [...new Set([...(FORMS.get(name) ?? []), ...others])]);
  }
}

/** The other forms of a folded given name, in both directions: billy gives william, bill, will… */
export function otherFormsOf(givenName: string): readonly string[] {
  return FORMS.get(givenName) ?? [];
}

export function givenNamesWithForms(): string[] {
  return [...FORMS.keys()];
}
