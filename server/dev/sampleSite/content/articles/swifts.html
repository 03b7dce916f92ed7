<figure>
    <img
        src="/images/swifts.png"
        width="1200"
        height="800"
        alt="Swifts wheel across a low sun above rooftops"
    />
    <figcaption>The evening party, shortly before it goes upstairs.</figcaption>
</figure>
<p>
    They arrive in my street in the first week of May, and I always hear them before I look up: a
    thin, tearing scream, like a sheet being ripped from end to end. Then six or seven black anchors
    come over the chimneys at the speed of traffic, bank around the chapel, and are gone. The swifts
    are back. Since I last saw them, in August, it is quite possible that they have not landed.
</p>
<p>
    I mean that literally. Common swifts have been fitted with recorders that weigh about a gram and
    note whether the bird is moving. Most of those tracked spent more than ninety-nine per cent of
    the ten months between breeding seasons in the air. A few seem never to have come down at all.
</p>
<h2>A life without furniture</h2>
<p>
    Everything that other birds do on a branch, a swift has found a way to do on the wing. It feeds
    on the thin soup of aphids, beetles and ballooning spiders that drifts above us all summer. It
    drinks by skimming a pond with its wings held up. It bathes by flying slowly through rain. For a
    nest it uses only what it can catch, feathers and bits of straw and the occasional bus ticket,
    glued together with saliva under somebody’s eaves.
</p>
<p>
    The one thing that cannot be done in the air is to hatch an egg. But for that, one feels, they
    would have cut their ties with the planet long ago. Their legs have dwindled to little grappling
    hooks, good for clinging to a wall and useless for perching. If you see a bird sitting on a
    wire, it is a swallow.
</p>
<h2>Going up</h2>
<p>
    On warm evenings the screaming parties grow larger and faster until, at about the time the
    street lamps come on, the breeding birds peel off and shoot into their holes. The rest, the
    young and the unattached, draw together and begin to climb. You can follow them with binoculars
    for a while, a smudge of specks still lit by a sun that has left the ground. Then you blink, and
    cannot find them again.
</p>
<p>
    Radar can. It shows them rising to two kilometres or more at dusk, drifting lower through the
    small hours, and then, oddly, climbing again just before dawn. Nobody is certain why they go up
    twice. One suggestion is that twilight is the best time to take bearings, when the stars, the
    horizon and the pattern of light in the sky are all on view together. Another is that they are
    sampling the layers of the wind, and looking at tomorrow’s weather while it is still a long way
    off.
</p>
<p>
    Do they sleep? Presumably, since every animal that has been properly studied does. Some larger
    seabirds are known to nap in flight for seconds at a time, often with half the brain at once. A
    swift is too small to carry the instruments that would prove it, so for the present we may
    imagine what we like. I imagine a few wingbeats, a long glide, a few wingbeats: sleep taken in
    sips.
</p>
<h2>The first flight</h2>
<p>
    What moves me most is the beginning. A young swift spends about six weeks in a dark slot under
    the tiles. In the last days it does press-ups on its wingtips, and sits for hours at the
    entrance looking out. Its parents do not coax it or teach it, and they may well be away when it
    goes. There can be no practice. One evening it tips forward into a medium it has never tried,
    and that flight may last for two years.
</p>
<p>
    It will come back, if it lives, looking for a gap in a roof, and here we have been letting it
    down. We mend our houses better than we used to. A swift that has flown to southern Africa and
    back will return to the exact spot where its hole was, and fly at the new plastic board again
    and again. The remedy is a hollow brick or a wooden box, and costs about as much as a takeaway.
</p>
<p>
    I put one up four years ago. For three summers it was ignored. Last July, at dusk, something
    came down the street at a tremendous rate, folded itself like an umbrella, and hit the side of
    my house with a small, dry thump. Then there was a silence, and I realised what I was listening
    to. It was a bird keeping still, perhaps for the first time since it left the nest.
</p>
